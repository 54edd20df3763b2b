"""Pure rules and value types. No module here performs I/O."""

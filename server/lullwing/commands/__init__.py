"""Subcommands of `python -m lullwing`."""

"""Fakes of the protocols in `lullwing.interfaces`. Their mutable state lives in Redis."""

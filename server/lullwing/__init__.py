"""The Lullwing server."""

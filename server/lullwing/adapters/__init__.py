"""Production implementations of the protocols in `lullwing.interfaces`."""

"""The builders of the files in lullwing/reference/data."""

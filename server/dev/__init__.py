"""Development entry points and fakes. The `lullwing` package never imports them."""

"""Entry point of `python -m lullwing`."""

import sys

from lullwing.cli import main

sys.exit(main(sys.argv[1:]))

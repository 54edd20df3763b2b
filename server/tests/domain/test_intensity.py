import math

import pytest

from lullwing.domain.intensity import Intensity, classify_edr, get_intensity_rank


@pytest.mark.parametrize(
    ("edr", "expected"),
    [
        (0, "smooth"),
        (0.0999, "smooth"),
        (0.10, "light"),
        (0.1999, "light"),
        (0.20, "moderate"),
        (0.35, "moderate"),
        (0.3501, "rough"),
        (math.nan, None),
    ],
)
def test_edr_boundaries(edr, expected):
    assert classify_edr(edr) == expected


def test_intensities_rank_by_ordinal():
    ranked = sorted(sorted(Intensity), key=get_intensity_rank)

    assert ranked == ["smooth", "light", "moderate", "rough"]

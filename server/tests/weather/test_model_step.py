from dataclasses import replace

import numpy as np
import pytest

from lullwing.adapters.file_store import DirectoryStore, FileStoreError
from lullwing.settings import DEFAULT_KEY_TEMPLATE
from lullwing.weather.model_keys import ModelInputError, build_step_file
from lullwing.weather.model_step import read_model_step
from tests.support.grib_files import write_step_file
from tests.support.model_runs import RUN_AT, get_synthetic_step
from tests.support.synthetic_weather import STORM, build_point_grid

STEP_FILE = build_step_file(DEFAULT_KEY_TEMPLATE, RUN_AT, "1p00", 3)


class FirstReadFailingStore(DirectoryStore):
    has_failed = False

    def read_bytes(self, key, start=0, end=None):
        if not self.has_failed:
            self.has_failed = True
            raise FileStoreError("timeout")
        return super().read_bytes(key, start, end)


@pytest.fixture(autouse=True)
def step_path(tmp_path):
    return write_step_file(tmp_path, STEP_FILE, get_synthetic_step())


def test_fields_are_read_as_float32_by_level_row_and_column(tmp_path):
    wind_ms = read_model_step(DirectoryStore(tmp_path), STEP_FILE).upper_air.eastward_wind_ms

    assert wind_ms.dtype == np.float32
    np.testing.assert_allclose(wind_ms, get_synthetic_step().upper_air.eastward_wind_ms, atol=0.01)


def test_points_outside_the_bitmap_are_nan(tmp_path):
    top_pa = read_model_step(DirectoryStore(tmp_path), STEP_FILE).convective_top_pa

    assert top_pa[~np.isnan(top_pa)].tolist() == [20_000]


def test_failed_read_is_retried(tmp_path):
    assert read_model_step(FirstReadFailingStore(tmp_path), STEP_FILE).gust_ms.max() == 8


def test_truncated_file_names_the_key_and_the_field(tmp_path, step_path):
    step_path.write_bytes(step_path.read_bytes()[:-10])

    with pytest.raises(ModelInputError, match=r"1p00\.f003, field CSNOW:surface: .*truncated"):
        read_model_step(DirectoryStore(tmp_path), STEP_FILE)


def test_field_absent_from_the_index_is_named(tmp_path):
    index_path = tmp_path / STEP_FILE.index_key
    index_path.write_text(index_path.read_text().replace("HPBL", "OTHER"))

    with pytest.raises(ModelInputError, match="field HPBL:surface: absent"):
        read_model_step(DirectoryStore(tmp_path), STEP_FILE)


def test_binary_index_names_its_key(tmp_path):
    (tmp_path / STEP_FILE.index_key).write_bytes(b"\xff\x00")

    with pytest.raises(ModelInputError, match=r"f003\.idx"):
        read_model_step(DirectoryStore(tmp_path), STEP_FILE)


def test_file_of_another_step_is_rejected(tmp_path):
    with pytest.raises(ModelInputError, match="is 20221107T0300, expected 20221107T0600"):
        read_model_step(DirectoryStore(tmp_path), replace(STEP_FILE, forecast_hour=6))


def test_missing_value_in_a_required_field_is_rejected(tmp_path):
    step = replace(get_synthetic_step(), cape_j_per_kg=build_point_grid(STORM, np.nan))
    write_step_file(tmp_path, STEP_FILE, step)

    with pytest.raises(ModelInputError, match=r"field CAPE.*missing values"):
        read_model_step(DirectoryStore(tmp_path), STEP_FILE)

from tests.support.storms import build_box, build_cell, build_outline, build_step, find_storms

FIRST_STEP_MINUTES = (0, 120)
SECOND_STEP_MINUTES = (60, 180)


def find_distances_km(first_cells, second_cells):
    storms = find_storms(
        build_step(*first_cells, minutes=FIRST_STEP_MINUTES),
        build_step(*second_cells, minutes=SECOND_STEP_MINUTES),
    )
    return sorted(round(storm.min_distance_km) for storm in storms)


def test_storm_in_consecutive_steps_is_one_record_at_its_closest_pass():
    first, second = build_cell(build_box(800, 900, 40, 90)), build_cell(build_box(810, 910, 15, 70))

    assert find_distances_km([first], [second]) == [15]


def test_point_cell_in_consecutive_steps_is_one_record():
    cell = build_cell(build_outline((800, 18)), motion_ms=(20, 0))

    assert find_distances_km([cell], [cell]) == [18]


def test_storm_that_drifts_past_its_own_outline_is_one_record():
    first = build_cell(build_box(800, 820, 90, 110), motion_ms=(15, -20))
    second = build_cell(build_box(854, 874, 18, 38), motion_ms=(15, -20))

    assert find_distances_km([first], [second]) == [18]


def test_cell_upwind_of_an_earlier_one_is_another_storm():
    first = build_cell(build_box(800, 820, 90, 110), motion_ms=(0, 20))
    second = build_cell(build_box(800, 820, 18, 38), motion_ms=(0, 20))

    assert find_distances_km([first], [second]) == [18, 90]


def test_neighboring_storms_stay_separate_across_steps():
    cells = [
        build_cell(build_box(800, 820, 30, 50), motion_ms=(10, 0)),
        build_cell(build_box(840, 860, 40, 60), motion_ms=(10, 0)),
    ]

    assert find_distances_km(cells, cells[::-1]) == [30, 40]


def test_storm_that_splits_gives_a_record_for_each_part():
    parts = [build_cell(build_box(700, 780, 30, 60)), build_cell(build_box(860, 900, 40, 60))]

    assert find_distances_km([build_cell(build_box(700, 900, 50, 80))], parts) == [30, 40]


def test_cell_that_returns_after_a_clear_step_is_another_storm():
    cell = build_cell(build_box(0, 3000, 50, 80))

    storms = find_storms(
        build_step(cell, minutes=FIRST_STEP_MINUTES),
        build_step(minutes=SECOND_STEP_MINUTES),
        build_step(cell, minutes=(121, 240)),
    )

    assert len(storms) == 2


def test_minutes_in_overlapping_steps_count_once():
    cell = build_cell(build_box(420, 1920, 60, 90))
    steps = [build_step(cell, minutes=(start, start + 120)) for start in (0, 60, 120)]

    [storm] = find_storms(*steps)

    assert (storm.start_min, storm.end_min, storm.nearby_minutes) == (40, 206, 166)

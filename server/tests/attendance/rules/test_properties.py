from dataclasses import replace
from itertools import pairwise

from hypothesis import given
from hypothesis import strategies as st

from crewmark.attendance.rules.day import Day, summarize_day
from crewmark.attendance.rules.pairs import derive_pairs
from tests.attendance.scenarios import SEEDED_SETTINGS, WINDOWS_BY_POLICY, generate_scenario

SCENARIOS = st.one_of([generate_scenario(windows) for windows in WINDOWS_BY_POLICY.values()])


@SEEDED_SETTINGS
@given(SCENARIOS, st.data())
def test_pairs_do_not_depend_on_order_of_punches(scenario, data):
    facts, get_schedule = scenario.facts, scenario.get_schedule

    shuffled_facts = replace(facts, punches=data.draw(st.permutations(facts.punches)))

    assert derive_pairs(shuffled_facts, get_schedule) == derive_pairs(facts, get_schedule)


@SEEDED_SETTINGS
@given(SCENARIOS)
def test_minutes_are_never_negative_or_counted_twice(scenario):
    pairs = derive_pairs(scenario.facts, scenario.get_schedule)

    closed_pairs = [pair for pair in pairs if pair.out_at]
    assert all(pair.minutes >= 0 for pair in pairs)
    assert all(earlier.out_at <= later.in_at for earlier, later in pairwise(closed_pairs))


@SEEDED_SETTINGS
@given(SCENARIOS)
def test_project_minutes_add_up_to_the_day(scenario):
    pairs = derive_pairs(scenario.facts, scenario.get_schedule)
    day_pairs = tuple(pair for pair in pairs if pair.work_date == scenario.start_date)
    day = Day(scenario.get_schedule(scenario.start_date), pairs=day_pairs)

    totals = summarize_day(day, now=scenario.facts.punches[0].at)

    elapsed_seconds = sum(
        pair.out_at.timestamp() - pair.in_at.timestamp() for pair in day_pairs if pair.out_at
    )
    assert totals.worked_minutes * 60 == elapsed_seconds
    assert sum(totals.minutes_by_project_id.values()) == totals.worked_minutes

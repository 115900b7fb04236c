import pytest

from dev.demo.loader import load_demo

pytest.register_assert_rewrite("tests.dev.support")


@pytest.fixture
def start_demo(time_machine):
    def load_demo_at(instant, history_day_count=0):
        time_machine.move_to(instant, tick=False)
        return load_demo(code="DEMO", history_day_count=history_day_count)

    return load_demo_at

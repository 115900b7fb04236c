import pytest
from django.core.management import CommandError

from crewmark.companies.models import Site

HEADER = "name;latitude;longitude;radius_m"


def get_geofence():
    return Site.objects.values_list("lat", "lng", "radius_m").get(name="Gate")


@pytest.mark.parametrize(
    "content",
    [
        f"{HEADER}\nGate;51.507;-0.1276;1500",
        f"{HEADER}\nGate;51,507;-0,1276;1.500",
        'Site,Lat,Lng,Radius (m)\nGate,"51,507",\N{MINUS SIGN}0.1276°,1500 m',
    ],
)
def test_site_is_read_in_any_number_format(run_import, content):
    run_import(content, "import_sites")

    assert get_geofence() == (51.507, -0.1276, 1500)


def test_update_accepts_zero_and_keeps_absent_columns(run_import):
    run_import(f"{HEADER}\nGate;1;2;300", "import_sites")

    run_import("name,latitude,longitude\nGATE,0,0", "import_sites")

    assert get_geofence() == (0, 0, 300)


@pytest.mark.parametrize("project_name", ["Depot", "Tunnel"])
def test_site_is_added_to_existing_or_new_project_once(run_import, project_name):
    for _ in range(2):
        run_import(f"{HEADER};project\nGate;1;2;;{project_name}", "import_sites")

    assert Site.objects.get(name="Gate").projects.get().name == project_name


@pytest.mark.parametrize(
    ("rows", "message"),
    [
        ("Gate;91;2", "column latitude: .* between -90 and 90"),
        ("Gate;1;NaN", "column longitude: .* decimal degrees"),
        ("Gate;1;2;49", "column radius_m: .* 50 to 2000"),
        ("Gate;1;2\nTotal;1;2", "Row 3, column name: .* row of totals"),
        ("Gate;1;2\ngate;3;4", "Row 3, column name: Row 2"),
    ],
)
def test_invalid_site_is_refused(run_import, rows, message):
    with pytest.raises(CommandError, match=message):
        run_import(f"{HEADER}\n{rows}", "import_sites")

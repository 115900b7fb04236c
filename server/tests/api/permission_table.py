from pathlib import Path

WEBSOCKET_ROUTE = "WS /ws/events"


def read_permission_table():
    lines = Path(__file__).with_name("permissions.txt").read_text().splitlines()
    header, *rows = (line.split() for line in lines if line and not line.startswith("#"))
    return {
        f"{method} {path}": dict(zip(header[2:], cells, strict=True))
        for method, path, *cells in rows
    }


EXPECTED_RESULTS = read_permission_table()

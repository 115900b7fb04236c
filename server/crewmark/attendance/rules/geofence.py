from math import asin, cos, radians, sin, sqrt
from typing import Protocol

from crewmark.attendance.choices import RejectionReason

EARTH_RADIUS_M = 6_371_000
MAX_ACCURACY_M = 100
MAX_ACCURACY_ALLOWANCE_M = 50


class Position(Protocol):
    @property
    def lat(self) -> float: ...

    @property
    def lng(self) -> float: ...


def compute_distance_m(origin: Position, destination: Position) -> float:
    haversine = (
        sin(radians(destination.lat - origin.lat) / 2) ** 2
        + cos(radians(origin.lat))
        * cos(radians(destination.lat))
        * sin(radians(destination.lng - origin.lng) / 2) ** 2
    )
    # Rounding can lift the value for antipodal points just above 1.
    return 2 * EARTH_RADIUS_M * asin(sqrt(min(haversine, 1)))


def compute_limit_m(*, radius_m: float, accuracy_m: float) -> float:
    return radius_m + min(accuracy_m, MAX_ACCURACY_ALLOWANCE_M)


def check_geofence(
    *, distance_m: float, radius_m: float, accuracy_m: float
) -> RejectionReason | None:
    if accuracy_m > MAX_ACCURACY_M:
        return RejectionReason.LOW_ACCURACY
    if distance_m > compute_limit_m(radius_m=radius_m, accuracy_m=accuracy_m):
        return RejectionReason.OUTSIDE_GEOFENCE
    return None

from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models

from crewmark.companies.models.company import NamedCompanyRecord

MIN_RADIUS_M = 50
MAX_RADIUS_M = 2000


class Site(NamedCompanyRecord):
    lat = models.FloatField("latitude", validators=[MinValueValidator(-90), MaxValueValidator(90)])
    lng = models.FloatField(
        "longitude", validators=[MinValueValidator(-180), MaxValueValidator(180)]
    )
    radius_m = models.PositiveSmallIntegerField(
        "radius in metres",
        default=100,
        validators=[MinValueValidator(MIN_RADIUS_M), MaxValueValidator(MAX_RADIUS_M)],
    )
    active = models.BooleanField(default=True)

    class Meta(NamedCompanyRecord.Meta):
        constraints = [
            *NamedCompanyRecord.Meta.constraints,
            models.CheckConstraint(
                name="site_geofence_range",
                condition=models.Q(
                    lat__range=(-90, 90),
                    lng__range=(-180, 180),
                    radius_m__range=(MIN_RADIUS_M, MAX_RADIUS_M),
                ),
            ),
        ]


class Project(NamedCompanyRecord):
    sites = models.ManyToManyField(Site, related_name="projects")
    active = models.BooleanField(default=True)

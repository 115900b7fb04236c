from functools import partial

from crewmark.backoffice.imports.cells import fold_name, parse_boolean, parse_degrees, parse_metres
from crewmark.backoffice.imports.header import Column
from crewmark.backoffice.imports.plan import Change, ImportPlan, NameIndex
from crewmark.backoffice.imports.table import Row
from crewmark.backoffice.passwords import IssuedPassword
from crewmark.companies.models import Company, Project, Site
from crewmark.companies.models.site import MAX_RADIUS_M, MIN_RADIUS_M

TOTAL_ROW_NAMES = {"total", "totals", "grand total"}
FIELD_NAMES_BY_COLUMN = {
    "latitude": "lat",
    "longitude": "lng",
    "radius_m": "radius_m",
    "active": "active",
}


class SiteImportPlan(ImportPlan):
    columns = [
        Column("name", "Identifies the site.", is_required=True, aliases=("site", "site name")),
        Column(
            "latitude",
            "Decimal degrees, such as 12.9716.",
            partial(parse_degrees, limit=90),
            is_required=True,
            aliases=("lat",),
        ),
        Column(
            "longitude",
            "Decimal degrees, such as 77.5946.",
            partial(parse_degrees, limit=180),
            is_required=True,
            aliases=("lng", "lon", "long"),
        ),
        Column(
            "radius_m",
            f"Metres, from {MIN_RADIUS_M} to {MAX_RADIUS_M}. Blank means 100 for a new site.",
            partial(parse_metres, minimum=MIN_RADIUS_M, maximum=MAX_RADIUS_M),
            aliases=("radius", "radius in metres"),
        ),
        Column("active", "Yes or No. Blank means Yes for a new site.", parse_boolean),
        Column("project", "A project to add the site to. Created if it is new."),
    ]

    def __init__(self, company: Company, content: bytes) -> None:
        super().__init__(company, content)
        self._sites = NameIndex(Site, company)
        self._projects = NameIndex(Project, company)
        links = Project.sites.through.objects.filter(site__company=company)
        self._existing_links = set(links.values_list("project_id", "site_id"))
        self._new_links: list[tuple[Project, Site]] = []
        self._check_names()
        self.table.raise_for_problems()
        for row in self.table.rows:
            self._apply_row(row)
        self.add_note("New projects", self._projects.new_records)

    def get_key(self, row: Row) -> str:
        return fold_name(row.values.get("name", ""))

    def save(self) -> list[IssuedPassword]:
        self._projects.save_new_records()
        Site.objects.bulk_create(
            map(self._sites.get_or_build_record, self.list_keys(Change.NEW, Change.UPDATED)),
            update_conflicts=True,
            unique_fields=["id"],
            update_fields=list(FIELD_NAMES_BY_COLUMN.values()),
        )
        Project.sites.through.objects.bulk_create(
            Project.sites.through(project=project, site=site) for project, site in self._new_links
        )
        return []

    def _check_names(self) -> None:
        first_rows: dict[str, Row] = {}
        for row in filter(self.get_key, self.table.rows):
            first_row = first_rows.setdefault(self.get_key(row), row)
            if first_row is not row:
                message = f"Row {first_row.number} has this name too. Each site needs its own."
                self.table.add_problem(row, "name", message)
            elif self.get_key(row) in TOTAL_ROW_NAMES:
                self.table.add_problem(row, "name", "This looks like a row of totals. Remove it.")

    def _apply_row(self, row: Row) -> None:
        if self._sites.find_record(row.values["name"]) is None:
            self.record_change(row, Change.NEW)
        site = self._sites.get_or_build_record(row.values["name"])
        values = {
            field_name: row.values[column_name]
            for column_name, field_name in FIELD_NAMES_BY_COLUMN.items()
            if row.values.get(column_name) is not None
        }
        self.update_fields(row, site, values)
        if project_name := row.values.get("project"):
            project = self._projects.get_or_build_record(project_name)
            if (project.id, site.id) not in self._existing_links:
                self._new_links.append((project, site))
                self.record_change(row, Change.UPDATED)

from crewmark.backoffice.imports.cells import parse_boolean, parse_date, parse_email, parse_username
from crewmark.backoffice.imports.header import Column

USER_COLUMNS = [
    Column(
        "username",
        "Identifies the person, such as an employee number. They sign in with it.",
        parse_username,
        is_required=True,
    ),
    Column(
        "display_name",
        "The name shown in the app and in reports.",
        is_required=True,
        aliases=("name", "full name"),
    ),
    Column("role", "The name of one of your roles.", is_required=True),
    Column("department", "Created if it is new."),
    Column("designation", "Created if it is new."),
    Column("supervisor", "The username of someone with a supervisor role.", parse_username),
    Column("has_device", "No for someone without a phone. Otherwise Yes or blank.", parse_boolean),
    Column("project", "The name of one of your projects. Repeat the row for a second project."),
    Column(
        "assigned_from",
        "The first day on the project, as YYYY-MM-DD. Blank means today.",
        parse_date,
    ),
    Column("email", "Where notifications are emailed.", parse_email, aliases=("email address",)),
    Column("password", "Leave it blank to have one generated. Used only for new people.", str),
]

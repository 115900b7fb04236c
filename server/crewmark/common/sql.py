from django.db.models import BooleanField, Func


class EqualsAny(Func):
    """`EqualsAny(value, array)` is the condition `value = ANY(array)`."""

    arity = 2
    arg_joiner = ") = ANY("
    template = "(%(expressions)s)"
    output_field = BooleanField()

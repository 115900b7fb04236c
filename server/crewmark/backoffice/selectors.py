from django.db.models import PROTECT, ForeignObjectRel, Model


def list_dependent_model_names(record: Model) -> list[str]:
    """Return the plural name of each model with a row that needs `record` to exist."""
    model_names = set()
    for relation in record._meta.get_fields(include_hidden=True):
        if not isinstance(relation, ForeignObjectRel):
            continue
        model = relation.field.model
        dependents = model._default_manager.filter(**{relation.field.name: record})
        if (relation.on_delete is PROTECT or relation.many_to_many) and dependents.exists():
            model_names.add(str(model._meta.verbose_name_plural))
    return sorted(model_names)

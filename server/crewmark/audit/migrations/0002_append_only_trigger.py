from django.db import migrations

CREATE_TRIGGER_SQL = """
    CREATE FUNCTION refuse_audit_entry_change() RETURNS trigger AS $$
    BEGIN
        RAISE EXCEPTION 'audit_auditentry is append-only';
    END;
    $$ LANGUAGE plpgsql;

    CREATE TRIGGER audit_entry_append_only BEFORE UPDATE OR DELETE ON audit_auditentry
    FOR EACH ROW EXECUTE FUNCTION refuse_audit_entry_change();
"""


class Migration(migrations.Migration):
    dependencies = [("audit", "0001_initial")]

    operations = [
        migrations.RunSQL(CREATE_TRIGGER_SQL, "DROP FUNCTION refuse_audit_entry_change CASCADE")
    ]

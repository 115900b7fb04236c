from django.contrib.postgres.operations import UnaccentExtension
from django.db import migrations


class Migration(migrations.Migration):
    # A trusted extension: the database's owner can create it without being a superuser.
    operations = [UnaccentExtension()]

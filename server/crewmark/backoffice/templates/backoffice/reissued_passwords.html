{% extends "admin/base_site.html" %}

{% block content %}
  {% include "backoffice/password_download.html" %}
{% endblock %}

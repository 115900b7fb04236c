{% extends "404.html" %}

{% block message %}That action is not available{% endblock %}

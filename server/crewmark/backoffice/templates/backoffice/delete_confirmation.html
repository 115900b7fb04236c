{% extends "admin/delete_confirmation.html" %}
{% load admin_urls %}

{% block content %}
  {% if protected %}
    <section class="cm-card cm-stack cm-narrow">
      <h2>“{{ object }}” cannot be deleted</h2>
      <p>It is still used by {{ protected|join:", " }}. {{ deletion_alternative }}</p>
      <div class="cm-row">
        <a class="cm-button" href="{% url opts|admin_urlname:'change' object.pk %}">Go back</a>
      </div>
    </section>
  {% else %}
    {{ block.super }}
  {% endif %}
{% endblock %}

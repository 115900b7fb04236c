{% extends "admin/base_site.html" %}

{% block content %}
  <form class="cm-card cm-stack cm-narrow" method="post">
    {% csrf_token %}
    {% for name, values in hidden_inputs.items %}
      {% for value in values %}<input type="hidden" name="{{ name }}" value="{{ value }}">{% endfor %}
    {% endfor %}
    <h2>{{ title }}</h2>
    {% if explanation %}<p>{{ explanation }}</p>{% endif %}
    {% include "backoffice/fields.html" %}
    <div class="cm-row">
      <button class="cm-button {{ submit_variant|default:'primary' }}" name="confirm">{{ submit_label }}</button>
      <button class="cm-button" type="button" x-on:click="history.back()">Go back</button>
    </div>
  </form>
{% endblock %}

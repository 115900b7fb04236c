<p class="cm-row">
  {% for change, count in plan.count_changes.items %}
    <span class="cm-chip {% if count %}{{ change }}{% endif %}">{{ count|floatformat:"g" }} {{ change }}</span>
  {% endfor %}
</p>
{% if plan.notes %}
  <ul>
    {% for note in plan.notes %}<li>{{ note|truncatechars:400 }}</li>{% endfor %}
  </ul>
{% endif %}

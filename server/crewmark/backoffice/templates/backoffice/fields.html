{% for error in form.non_field_errors %}
  <p class="cm-banner danger" role="alert">{{ error }}</p>
{% endfor %}
{% if form.fields %}
  <div class="cm-fields">
    {% for field in form %}
      {% include "unfold/helpers/field.html" %}
    {% endfor %}
  </div>
{% endif %}

{% load admin_urls %}
<section class="cm-card cm-stack">
  <h2>Import finished</h2>
  {% include "backoffice/import_summary.html" %}
  {% if password_count %}{% include "backoffice/password_download.html" %}{% endif %}
  <div class="cm-row">
    <a class="cm-button" href="{% url opts|admin_urlname:'changelist' %}">See all {{ opts.verbose_name_plural }}</a>
    <a class="cm-button" href="{{ request.path }}">Import another file</a>
  </div>
</section>

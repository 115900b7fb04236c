{% extends "admin/base_site.html" %}

{% block content %}
  <form class="cm-card cm-stack cm-narrow" method="post">
    {% csrf_token %}
    <div>
      <h2>Export the company's hours</h2>
      <p>A CSV file that opens in Excel. People who have left are included. Missed outs and punches in review are marked, so you can settle them before you pay.</p>
    </div>
    {% include "backoffice/fields.html" %}
    <div class="cm-row">
      <button class="cm-button primary">Download CSV</button>
      <span class="cm-hint">Each export is recorded in the audit entries.</span>
    </div>
  </form>
{% endblock %}

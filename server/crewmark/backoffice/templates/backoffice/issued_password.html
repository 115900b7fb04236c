{% extends "admin/base_site.html" %}

{% block content %}
  <section class="cm-card cm-stack cm-narrow">
    <h2>Give these to {{ account.display_name }}</h2>
    <dl class="cm-credentials">
      <dt>Company code</dt>
      <dd>{{ account.company.code }}</dd>
      <dt>Username</dt>
      <dd>{{ account.username }}</dd>
      <dt>Password</dt>
      <dd>{{ password }}</dd>
    </dl>
    <p class="cm-banner warning">Copy the password now. It is not shown again.</p>
    <div class="cm-row">
      <a class="cm-button primary" href="{% url 'admin:accounts_user_changelist' %}">Done</a>
      <a class="cm-button" href="{% url 'admin:accounts_user_add' %}">Add a user</a>
    </div>
  </section>
{% endblock %}

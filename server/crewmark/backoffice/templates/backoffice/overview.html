{% extends "admin/base_site.html" %}

{% block content %}
  <div class="cm-stack">
    <header class="cm-row cm-spread">
      <div>
        <h2 class="cm-title">{{ company.name }}</h2>
        <p>People sign in to the app with the company code <strong>{{ company.code }}</strong>. All times are in {{ company.timezone }}.</p>
      </div>
      <div class="cm-row">
        <a class="cm-button" href="{% url 'admin:accounts_user_import_file' %}">Import users</a>
        <a class="cm-button primary" href="{% url 'admin:export' %}">Export for payroll</a>
      </div>
    </header>

    {% if done_step_count < setup_steps|length %}
      <section class="cm-card cm-stack">
        <div class="cm-row cm-spread">
          <h2>Set up your company</h2>
          <span class="cm-chip">{{ done_step_count }} of {{ setup_steps|length }} done</span>
        </div>
        <ol class="cm-list">
          {% for step in setup_steps %}
            <li>
              <a href="{{ step.url }}">
                {% if step.is_done %}
                  <span class="cm-marker done" role="img" aria-label="Done"><span class="material-symbols-outlined">check</span></span>
                {% else %}
                  <span class="cm-marker">{{ forloop.counter }}</span>
                {% endif %}
                <span class="cm-grow"><strong>{{ step.title }}</strong><br>{{ step.description }}</span>
                <span class="material-symbols-outlined" aria-hidden="true">chevron_right</span>
              </a>
            </li>
          {% endfor %}
        </ol>
      </section>
    {% endif %}

    <section class="cm-card cm-stack">
      <h2>Today, {{ today|date:"l j F" }}</h2>
      <div class="cm-figures">
        {% for figure in status_figures %}
          <a href="{{ figure.url }}"><strong>{{ figure.count|floatformat:"g" }}</strong> {{ figure.label }}</a>
        {% endfor %}
      </div>
    </section>

    <section class="cm-card cm-stack">
      <div>
        <h2>Waiting for a decision</h2>
        <p>{% if pending_figures %}Supervisors decide these in the app. Have them cleared before you run payroll.{% else %}Nothing is waiting.{% endif %}</p>
      </div>
      {% if pending_figures %}
        <ul class="cm-list">
          {% for figure in pending_figures %}
            <li>
              <a href="{{ figure.url }}">
                <span class="cm-marker">{{ figure.count|floatformat:"g" }}</span>
                <strong class="cm-grow">{{ figure.label }}</strong>
                <span class="material-symbols-outlined" aria-hidden="true">chevron_right</span>
              </a>
            </li>
          {% endfor %}
        </ul>
      {% endif %}
    </section>
  </div>
{% endblock %}

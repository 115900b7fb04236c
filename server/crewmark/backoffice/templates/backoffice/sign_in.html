{% extends "admin/login.html" %}
{% load static %}

{% block title %}Sign in | {{ site_title }}{% endblock %}

{% block content %}
  <form class="cm-stack" method="post" action="{{ app_path }}">
    {% csrf_token %}
    <header class="cm-row">
      <img src="{% static 'backoffice/logo.svg' %}" alt="" width="52" height="52">
      <div>
        <h1 class="cm-title">Crewmark</h1>
        <p>Sign in to the back office</p>
      </div>
    </header>
    {% include "backoffice/fields.html" %}
    <button class="cm-button primary">Sign in</button>
    <p class="cm-hint">Forgot your password? Another administrator can reset it.</p>
  </form>
{% endblock %}

{% load static %}<!DOCTYPE html>
<html lang="en">
  <head>
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <title>Crewmark</title>
  </head>
  <body style="margin: 25vh 24px 0; font-family: system-ui, sans-serif; text-align: center">
    <img src="{% static 'backoffice/logo.svg' %}" alt="Crewmark" width="52" height="52">
    <h1>{% block message %}This page does not exist{% endblock %}</h1>
    <a href="{% url 'admin:index' %}" style="color: inherit">Go to the overview</a>
  </body>
</html>

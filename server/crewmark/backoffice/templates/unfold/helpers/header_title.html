{# Replaces Unfold's breadcrumb, which starts with the name of the Django app. #}
{% for part in parts|slice:"1:"|default:parts %}
  {% if forloop.last %}
    <span class="truncate">{{ part.title|capfirst }}</span>
  {% else %}
    <a class="text-subtle" href="{{ part.link }}">{{ part.title|capfirst }}</a>
    <span class="material-symbols-outlined mx-2 text-subtle" aria-hidden="true">chevron_right</span>
  {% endif %}
{% endfor %}

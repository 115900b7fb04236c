{# Replaces Unfold's empty list, which suggests adding a record even to read-only history. #}
{% load admin_urls %}
<div class="cm-card cm-empty">
  {% if cl.query or cl.has_active_filters or cl.page_num > 1 %}
    <h2>No {{ cl.opts.verbose_name_plural }} match</h2>
    <a class="cm-button" href="?">Show all</a>
  {% else %}
    <h2>No {{ cl.opts.verbose_name_plural }} yet</h2>
    {% if has_add_permission %}
      <a class="cm-button primary" href="{% url cl.opts|admin_urlname:'add' %}">Add {{ cl.opts.verbose_name }}</a>
    {% else %}
      <p>They appear here once people use the app.</p>
    {% endif %}
  {% endif %}
</div>

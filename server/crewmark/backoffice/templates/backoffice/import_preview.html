<section class="cm-card cm-stack">
  <div class="cm-row cm-spread">
    <div>
      <h2>Ready to import</h2>
      <p>Nothing is saved yet.</p>
    </div>
    <button class="cm-button primary">Import {{ opts.verbose_name_plural }}</button>
  </div>
  {% include "backoffice/import_summary.html" %}
  <div class="cm-scroll" tabindex="0">
    <table class="cm-table cm-nowrap">
      <thead>
        <tr>
          <th>Row</th>
          <th>Change</th>
          {% for name in plan.table.column_names %}<th>{{ name }}</th>{% endfor %}
        </tr>
      </thead>
      <tbody>
        {% for row in rows %}
          <tr>
            <td>{{ row.number }}</td>
            <td><span class="cm-chip {{ row.change }}">{{ row.change|capfirst }}</span></td>
            {% for cell in row.cells %}<td>{{ cell|default_if_none:"" }}</td>{% endfor %}
          </tr>
        {% endfor %}
      </tbody>
    </table>
  </div>
  {% if rows|length < plan.table.rows|length %}
    <p class="cm-hint">These are the first {{ rows|length }} of {{ plan.table.rows|length|floatformat:"g" }} rows. All were checked.</p>
  {% endif %}
</section>

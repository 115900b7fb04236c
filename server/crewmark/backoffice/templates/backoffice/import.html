{% extends "admin/base_site.html" %}

{% block content %}
  <form class="cm-stack" x-data="fileImport({{ max_file_bytes }})" x-on:submit.prevent="saveFile">
    {% csrf_token %}
    {# The event stops here, because Unfold's listener on file inputs fails outside its own widget. #}
    <label class="cm-dropzone" x-show="!isSaved" x-on:change.capture.stop="previewFile">
      <span class="material-symbols-outlined" aria-hidden="true">upload_file</span>
      <strong x-text="file ? file.name : 'Choose a CSV or Excel file, or drop it here'"></strong>
      <span x-show="!file">
        Up to {{ max_row_count|floatformat:"g" }} rows and {{ max_file_bytes|filesizeformat }}.
        You see a preview before anything is saved.
      </span>
      <span x-show="file">Choose another file, or this one again after you edit it.</span>
      <input type="file" accept=".csv,.tsv,.txt,.xlsx" aria-label="File to import" x-bind:disabled="progress !== ''">
    </label>

    <p class="cm-banner" role="status" x-show="progress" x-text="progress"></p>
    <p class="cm-banner danger" role="alert" x-show="failure" x-text="failure"></p>
    <div x-show="resultHtml" x-html="resultHtml"></div>

    <section class="cm-card cm-stack" x-show="!isSaved">
      <div class="cm-row cm-spread">
        <div>
          <h2>Columns</h2>
          <p>They can be in any order. Importing again updates only the columns in the file.</p>
        </div>
        <div class="cm-row">
          <a class="cm-button" href="?template=xlsx">Excel template</a>
          <a class="cm-button" href="?template=csv">CSV template</a>
        </div>
      </div>
      <table class="cm-table">
        {% for column in columns %}
          <tr>
            <th scope="row">
              {{ column.name }}
              {% if column.is_required %}<span class="cm-chip">Required</span>{% endif %}
            </th>
            <td>{{ column.description }}</td>
          </tr>
        {% endfor %}
      </table>
    </section>
  </form>
{% endblock %}

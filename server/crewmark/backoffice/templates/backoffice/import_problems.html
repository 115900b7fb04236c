<section class="cm-card cm-stack">
  <p class="cm-banner danger" role="alert">
    <strong>Nothing was imported.</strong>
    {% if error.problems.0.row_number %}
      Fix {{ error.problem_count|floatformat:"g" }} problem{{ error.problem_count|pluralize }} in the file, then choose it again.
    {% else %}
      {{ error.problems.0.message }}
    {% endif %}
  </p>
  {% if error.problems.0.row_number %}
    <div class="cm-scroll" tabindex="0">
      <table class="cm-table">
        <thead>
          <tr><th>Row</th><th>Column</th><th>Problem</th></tr>
        </thead>
        <tbody>
          {% for problem in error.problems %}
            <tr><td>{{ problem.row_number }}</td><td>{{ problem.column }}</td><td>{{ problem.message }}</td></tr>
          {% endfor %}
        </tbody>
      </table>
    </div>
  {% endif %}
  {% if error.problems|length < error.problem_count %}
    <p class="cm-hint">These are the first {{ error.problems|length }}.</p>
  {% endif %}
</section>

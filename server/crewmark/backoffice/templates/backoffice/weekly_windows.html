<div class="cm-week" x-data="weeklyWindows({{ widget.value }})">
  {% for weekday, day_name in weekdays %}
    <div class="cm-weekday" role="group" aria-label="{{ day_name }} windows">
      <strong>{{ day_name }}</strong>
      <div class="cm-windows">
        <span class="cm-hint" x-show="listWindows({{ weekday }}).length === 0" x-text="windows.length ? 'Day off' : 'Any time'"></span>
        <template x-for="punchWindow in listWindows({{ weekday }})">
          <div class="cm-row">
            <input type="hidden" name="{{ widget.name }}_weekday" value="{{ weekday }}">
            <input type="time" name="{{ widget.name }}_start" aria-label="Start" x-model="punchWindow.start">
            to
            <input type="time" name="{{ widget.name }}_end" aria-label="End" x-model="punchWindow.end">
            <span class="cm-chip" x-show="punchWindow.end && punchWindow.end <= punchWindow.start">Next day</span>
            <button class="cm-link" type="button" x-on:click="removeWindow(punchWindow)">Remove</button>
          </div>
        </template>
      </div>
      <button class="cm-link" type="button" x-on:click="addWindow({{ weekday }})">Add window</button>
    </div>
  {% endfor %}
  <div class="cm-weekday" x-show="hasMondayWindow()">
    <button class="cm-link" type="button" x-on:click="copyMondayToWorkweek">Use Monday's hours until Friday</button>
  </div>
</div>

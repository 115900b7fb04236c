{{ passwords_csv|json_script:"passwords-csv" }}
<div class="cm-banner warning cm-row cm-spread" x-data="passwordDownload" x-on:beforeunload.window="confirmLeaving">
  <p>
    <strong>Download {{ password_count|floatformat:"g" }} new password{{ password_count|pluralize }} now.</strong>
    The file is offered only on this page. Keep it safe, and delete it once everyone has theirs.
  </p>
  <a class="cm-button primary" download="crewmark-passwords.csv" x-bind:href="url" x-on:click="isDownloaded = true">Download passwords</a>
</div>

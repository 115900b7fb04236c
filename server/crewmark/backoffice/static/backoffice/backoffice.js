// Components for Alpine.js, which Unfold loads on every page.
document.addEventListener('alpine:init', () => {
  Alpine.data('weeklyWindows', createWeeklyWindows);
  Alpine.data('fileImport', createFileImport);
  Alpine.data('passwordDownload', createPasswordDownload);
});

function createWeeklyWindows(windows) {
  const MONDAY = 1;
  const TUESDAY_TO_FRIDAY = [2, 3, 4, 5];

  return {
    windows,

    listWindows(weekday) {
      return this.windows.filter(item => item.weekday === weekday);
    },

    addWindow(weekday) {
      const hours = this.listWindows(weekday).length
        ? { start: '', end: '' }
        : (this.windows.at(-1) ?? { start: '08:00', end: '17:00' });
      this.windows.push({ ...hours, weekday });
    },

    removeWindow(punchWindow) {
      this.windows = this.windows.filter(item => item !== punchWindow);
    },

    hasMondayWindow() {
      return this.listWindows(MONDAY).length > 0;
    },

    copyMondayToWorkweek() {
      this.windows = [
        ...this.windows.filter(
          item => !TUESDAY_TO_FRIDAY.includes(item.weekday),
        ),
        ...TUESDAY_TO_FRIDAY.flatMap(weekday =>
          this.listWindows(MONDAY).map(item => ({ ...item, weekday })),
        ),
      ];
    },
  };
}

function createFileImport(maxFileBytes) {
  const REFUSED_STATUS = 400;

  return {
    file: null,
    progress: '',
    failure: '',
    resultHtml: '',
    isSaved: false,

    async previewFile({ target: input }) {
      const [file] = input.files;
      // Choosing the same file again, after fixing it, must fire another change event.
      input.value = '';
      this.file = file;
      this.resultHtml = '';
      if (file.size > maxFileBytes) {
        this.failure = `The file is larger than ${maxFileBytes / 2 ** 20} MB. Split it into smaller files.`;
        return;
      }
      // A copy, so that what gets saved is what was previewed even if the file changes on disk.
      this.file = new File([await file.arrayBuffer()], file.name);
      await this.sendFile('preview', 'Checking the file…');
    },

    async saveFile() {
      this.isSaved = await this.sendFile(
        'save',
        'Importing. Keep this page open…',
      );
    },

    async sendFile(step, progress) {
      const body = new FormData(this.$root);
      body.set('file', this.file);
      body.set(step, '');
      Object.assign(this, { progress, failure: '', resultHtml: '' });
      try {
        const response = await fetch(location.pathname, {
          method: 'POST',
          body,
        });
        if (response.redirected) {
          // The session has expired, and the redirect leads to the sign-in page.
          location.assign(response.url);
          return false;
        }
        if (!response.ok && response.status !== REFUSED_STATUS) {
          throw new Error(
            `import request failed with status=${response.status}`,
          );
        }
        this.resultHtml = await response.text();
        return response.ok;
      } catch (error) {
        console.error(error);
        this.failure =
          'That did not finish. Check your connection, then choose the file again to see what is left to import.';
        return false;
      } finally {
        this.progress = '';
      }
    },
  };
}

function createPasswordDownload() {
  const csv = JSON.parse(document.getElementById('passwords-csv').textContent);

  return {
    url: URL.createObjectURL(new Blob([csv], { type: 'text/csv' })),
    isDownloaded: false,

    confirmLeaving(event) {
      if (!this.isDownloaded) {
        event.preventDefault();
      }
    },
  };
}

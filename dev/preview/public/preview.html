<!doctype html>
<html lang="fr">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Houma</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/preview.css" />
  </head>
  <body>
    <template id="workbench-template">
      <div class="workbench">
        <iframe class="phone-frame" title="Phone" src="/preview.html"></iframe>
        <aside id="dev-panel" lang="en">Building the app…</aside>
      </div>
    </template>
    <template id="phone-template">
      <div id="root"></div>
      <div class="status-bar" aria-hidden="true"></div>
      <div class="home-indicator" aria-hidden="true"></div>
      <script src="/dev/preview/main.bundle?platform=web&dev=true&lazy=false"></script>
    </template>
    <script>
      // A wide window shows this page again in a phone-sized frame, so that the app measures a phone.
      const templateId = window.innerWidth >= 760 ? 'workbench-template' : 'phone-template';
      document.body.append(document.importNode(document.getElementById(templateId).content, true));
    </script>
  </body>
</html>

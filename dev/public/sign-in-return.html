<!doctype html>
<html lang="fr">
  <meta charset="utf-8" />
  <title>Parvis</title>
  <script>
    window.opener.postMessage(location.href, location.origin);
  </script>
</html>

<!doctype html>
<html lang="fr">
  <meta charset="utf-8" />
  <link rel="icon" href="data:," />
  <title>Parvis</title>
</html>

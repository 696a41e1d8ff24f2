<!doctype html>
<!-- The redirect target of social sign-in. The preview reads this window's URL and closes it. -->
<title>Signing in</title>

<!doctype html>
<!-- lang="ja" makes the browser choose Japanese glyph forms for kanji in either app language. -->
<html lang="ja" translate="no">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
        <title>Hanpucho</title>
        <link rel="icon" href="data:," />
    </head>
    <body>
        <div id="root"></div>
        <script type="module" src="./index.js"></script>
    </body>
</html>

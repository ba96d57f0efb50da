<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>PDF pages</title>
        <link rel="stylesheet" href="viewer.css" />
    </head>
    <body>
        <div id="scroller" role="document" aria-label="Pages" tabindex="0">
            <div class="pdfViewer"></div>
        </div>
        <script src="viewer.js"></script>
    </body>
</html>

<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>{{ title }}</title>
    <style nonce="{{ nonce }}">
      body { margin: 30vh 32px 0; font: 15px/1.5 system-ui, sans-serif; text-align: center; background: Canvas }
      h1 { font-size: 18px }
    </style>
  </head>
  <body>
    <h1>{{ title }}</h1>
    <p>{{ message }}</p>
    {% if call %}
    <form method="{{ call.method }}" action="{{ call.url }}" accept-charset="{{ call.charset }}">
      {% for name, value in call.parameters %}
      <input type="hidden" name="{{ name }}" value="{{ value }}" />
      {% endfor %}
    </form>
    {# A parameter named "submit" would shadow the form's own method. #}
    <script nonce="{{ nonce }}">HTMLFormElement.prototype.submit.call(document.forms[0]);</script>
    {% endif %}
  </body>
</html>

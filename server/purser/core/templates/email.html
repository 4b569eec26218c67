<!doctype html>
<html lang="{{ email.language }}">
  <body style="margin: 0; padding: 24px 12px; background: #f4f7fb; font-family: Helvetica, Arial, sans-serif; color: #1e293b">
    <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width: 560px; background: #ffffff; border-radius: 16px; overflow: hidden">
      <tr>
        <td style="padding: 20px 28px; background: {{ email.brand.color }}; color: {{ email.brand.text_color }}; font-size: 18px; font-weight: bold">
          {% if logo_id %}
          <img src="cid:{{ logo_id }}" alt="" width="44" height="44" style="margin-right: 12px; border-radius: 12px; vertical-align: middle" />
          {% endif %}
          {{ email.brand.name }}
        </td>
      </tr>
      <tr>
        <td style="padding: 28px; font-size: 15px; line-height: 22px">
          <h1 style="margin: 0 0 16px; font-size: 20px; line-height: 26px">{{ email.subject }}</h1>
          {% for paragraph in email.paragraphs %}
          <p style="margin: 0 0 16px; white-space: pre-line">{{ paragraph }}</p>
          {% endfor %}
          {% if email.highlighted_text %}
          <p style="margin: 0 0 16px; padding: 16px; border-radius: 12px; background: #eaf1fb; font-size: 30px; font-weight: bold; letter-spacing: 6px; text-align: center">{{ email.highlighted_text }}</p>
          {% endif %}
          <table role="presentation" width="100%" cellpadding="0" cellspacing="0">
            {% for label, value in email.details %}
            <tr>
              <td style="padding: 8px 16px 8px 0; border-top: 1px solid #e1e8f0; color: #55657b; vertical-align: top">{{ label }}</td>
              <td style="padding: 8px 0; border-top: 1px solid #e1e8f0; font-weight: bold; text-align: right; white-space: pre-line">{{ value }}</td>
            </tr>
            {% endfor %}
          </table>
        </td>
      </tr>
    </table>
  </body>
</html>

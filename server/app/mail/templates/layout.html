{# Mail clients drop style sheets and most layout properties, so this uses tables and inline styles. #}
<!doctype html>
<html lang="ko">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{{ wording.title }}</title>
  </head>
  <body style="margin: 0; padding: 24px 16px; background: #f5f7fa; color: #212121; font-family: Pretendard, 'Apple SD Gothic Neo', 'Malgun Gothic', sans-serif; line-height: 1.6; word-break: keep-all">
    <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width: 480px; table-layout: fixed; background: #ffffff; border-radius: 24px">
      <tr>
        <td align="center" style="padding: 28px 24px 20px; border-radius: 24px 24px 0 0; background-color: #0272ad; background-image: linear-gradient(120deg, #6462ac, #0272ad)">
          <img src="{{ site_url }}/static/pictures/mascot.png" width="84" height="84" alt="" style="display: block">
          <div style="color: #ffffff; font-size: 24px; font-weight: 700">하루콩</div>
        </td>
      </tr>
      <tr>
        <td style="padding: 28px 24px; overflow-wrap: anywhere">
          <h1 style="margin: 0 0 12px; font-size: 21px; line-height: 1.4">{{ wording.title }}</h1>
          {% for paragraph in wording.paragraphs %}
          <p style="margin: 0 0 8px; font-size: 16px">{{ paragraph }}</p>
          {% endfor %}
          <a href="{{ link }}" style="display: block; margin: 24px 0; padding: 14px; border-radius: 28px; background: #0272ad; color: #ffffff; font-size: 16px; font-weight: 700; text-align: center; text-decoration: none">{{ wording.action }}</a>
          <p style="margin: 0; color: #5f6368; font-size: 14px">{{ wording.footnote }}</p>
          <p style="margin: 16px 0 4px; padding-top: 16px; border-top: 1px solid #e0e5ec; color: #5f6368; font-size: 13px">버튼이 열리지 않으면 이 주소를 브라우저에 붙여 넣어 주세요.</p>
          <p style="margin: 0; color: #5f6368; font-size: 12px; word-break: break-all">{{ link }}</p>
        </td>
      </tr>
    </table>
  </body>
</html>

{% extends "member_layout.html" %}
{% import "parts.html" as parts %}
{% set section = "codes" %}
{% block title %}코드를 발급했어요{% endblock %}
{% block head %}<link rel="stylesheet" href="/center/static/code-cards.css">{% endblock %}
{% block content %}
<div class="heading">
  <h1>{{ self.title() }}</h1>
  <button type="button" class="button button-compact" data-print>카드 인쇄</button>
</div>
<p class="alert alert-warning"><strong>코드는 지금 한 번만 보여요.</strong> 화면을 나가기 전에 인쇄하거나 적어 두세요. 인쇄는 브라우저에서 열었을 때만 돼요.</p>
<ul class="code-cards">
  {% for card in cards %}
  <li class="card code-card">
    <div class="row">
      {{ parts.render_identity(card.profile, member.center.name) }}
      <img class="code-card-mascot" src="/center/static/pictures/mascot.png" alt="">
    </div>
    <p class="code" role="img" aria-label="학습 코드 {{ card.code | join(' ') }}">
      {%- for digit in card.code %}<span>{{ digit }}</span>{% endfor -%}
    </p>
    <p class="caption">하루콩 앱에서 누르는 코드예요. 잘 보관해 주세요.</p>
  </li>
  {% endfor %}
</ul>
<div class="actions actions-static"><a class="button button-outline" href="/center/{{ cards[0].profile.role }}s">목록으로</a></div>
{% endblock %}

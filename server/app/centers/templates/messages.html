{# Keyed by ApiError.code. #}
{% set ERRORS = {
  "invalidEmail": "이메일 주소를 다시 확인해 주세요.",
  "wrongCredentials": "이메일이나 비밀번호가 맞지 않아요.",
  "invalidPasswordLength": "비밀번호는 %d자 이상 %d자 이하로 정해 주세요." % (MIN_PASSWORD_LENGTH, MAX_PASSWORD_LENGTH),
  "weakPassword": "숫자만 쓰거나 같은 글자를 되풀이한 비밀번호는 쓸 수 없어요.",
  "alreadyMember": "이미 우리 센터의 계정이에요.",
  "invalidSelectionSize": "한 번에 1명부터 %d명까지 고를 수 있어요." % MAX_CARD_COUNT,
  "avatarUnavailable": "이미 쓰고 있는 그림이에요. 목록을 확인하거나 다른 그림을 골라 주세요.",
  "wrongConfirmation": "위에 적힌 이름과 똑같이 입력해 주세요.",
  "unavailable": "지금은 처리할 수 없어요. 잠시 뒤에 다시 시도해 주세요.",
} %}

{# Keyed by ApiError.code: title, text, and the path and label of the next action. #}
{% set ERROR_PAGES = {
  "expiredLink": ("쓸 수 없는 링크예요", "이미 사용했거나 기간이 지났어요. 초대 링크라면 센터에 다시 보내 달라고 해 주세요. 비밀번호 링크는 로그인 화면에서 다시 받을 수 있어요.", "sign-in", "로그인 화면으로"),
  "accountExists": ("이미 계정이 있는 이메일이에요", "이메일 하나로는 센터 한 곳에만 들어갈 수 있어요. 다른 센터에 들어가려면 다른 이메일로 초대를 받아 주세요.", "sign-in", "로그인 화면으로"),
  "codeChanged": ("이미 새 코드를 발급했어요", "조금 전에 발급한 코드는 그대로 쓸 수 있어요. 코드를 적어 두지 못했다면 다시 발급해 주세요.", "codes", "코드 카드로"),
  "invalidCsrfToken": ("화면을 다시 열어 주세요", "오래 열어 둔 화면이거나 브라우저가 쿠키를 막고 있어요. 아무것도 바뀌지 않았어요.", "", "처음으로"),
  "notFound": ("찾을 수 없어요", "주소가 잘못되었거나 이미 삭제되었어요.", "", "처음으로"),
  "forbidden": ("내 계정은 직접 삭제할 수 없어요", "센터의 다른 계정에 부탁해 주세요.", "teachers", "선생님 목록으로"),
  "conflict": ("선생님을 더 추가할 수 없어요", "센터에서 쓰지 않는 선생님을 삭제한 뒤 이 링크를 다시 열어 주세요.", "sign-in", "로그인 화면으로"),
  "invalidRequest": ("잘못된 요청이에요", "주소나 입력한 내용을 확인하고 처음부터 다시 해 주세요.", "", "처음으로"),
} %}
{% set DEFAULT_ERROR_PAGE = ("잠시 문제가 생겼어요", "조금 뒤에 다시 시도해 주세요.", "", "처음으로") %}

{% set NOTICES = {
  "accountCreated": "센터 계정을 만들었어요. 앱에서도 이 계정으로 로그인할 수 있어요.",
  "passwordChanged": "비밀번호를 바꿨어요. 다른 기기에서는 다시 로그인해 주세요.",
  "signedOut": "로그아웃했어요.",
  "sessionExpired": "로그인 시간이 지나 저장하지 못했어요. 다시 로그인해 주세요.",
  "invited": "초대 메일을 보냈어요.",
  "invitationRevoked": "초대를 취소했어요.",
  "linksSaved": "연결을 저장했어요.",
  "studentDeleted": "학생과 모든 기록을 삭제했어요.",
  "teacherDeleted": "선생님을 삭제했어요.",
} %}

{% set ROLE_LABELS = {"student": "학생", "teacher": "선생님"} %}
{% set LINKED_ROLES = {"student": "teacher", "teacher": "student"} %}

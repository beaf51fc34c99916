from dataclasses import dataclass

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

templates = Environment(
    loader=PackageLoader("app.mail"),
    autoescape=select_autoescape(["html"]),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    text: str
    html: str


def render_mail(name: str, recipient: str, **context: object) -> Mail:
    """Render the wording that `templates/<name>.txt` defines into both layouts."""
    wording = templates.get_template(f"{name}.txt").make_module(context)
    return Mail(
        recipient=recipient,
        subject=templates.get_template("subject.txt").render(wording=wording),
        text=templates.get_template("layout.txt").render(context, wording=wording),
        html=templates.get_template("layout.html").render(context, wording=wording),
    )

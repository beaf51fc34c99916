"""Field types of the synced records. Every value that passes them can be stored in PostgreSQL."""

from typing import Annotated, Literal

from pydantic import Field

INT32_MAX = 2**31 - 1
MEDIA_REF_PREFIX = "media:"
UUID_PATTERN = "[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}"

Integer = Annotated[int, Field(strict=True)]
Number = Annotated[float, Field(strict=True, allow_inf_nan=False)]
# Pydantic rejects lone surrogates in any constrained string.
Text = Annotated[str, Field(pattern=r"^[^\u0000]*$")]

RecordId = Annotated[str, Field(pattern=r"^[A-Za-z0-9:_.-]{1,128}$")]
ContentId = Annotated[Text, Field(min_length=1, max_length=128)]
MediaRef = Annotated[
    str, Field(pattern=f"^(picture:[A-Za-z0-9_.-]{{1,100}}|{MEDIA_REF_PREFIX}{UUID_PATTERN})$")
]
Label = Annotated[Text, Field(max_length=100)]
Notes = Annotated[Text, Field(max_length=5000)]

Count = Annotated[Integer, Field(ge=0, le=INT32_MAX)]
Order = Annotated[Integer, Field(ge=-INT32_MAX, le=INT32_MAX)]
Level = Annotated[Integer, Field(ge=1, le=5)]
ChoiceIndex = Annotated[Integer, Field(ge=0, le=4)]
Coordinate = Annotated[Number, Field(ge=0, le=1)]

Access = Literal["touch", "longPress", "switchScan", "dwell"]
Area = Literal["visual", "number", "auditory", "language", "aac", "speech", "daily", "sensory"]
AssignmentStatus = Literal["pending", "inProgress", "done"]

from app.auth.rate_limits import purge_expired_failures
from app.auth.tokens import purge_expired_devices
from app.centers.grants import purge_expired_grants
from app.jobs.context import JobContext
from app.media.deletion import purge_files


def purge_expired_data(context: JobContext) -> None:
    """Delete expired tokens and attempts, and the media files that are revoked or unused.

    Tombstones stay: a device that was offline for any time must still learn of each deletion.
    """
    with context.session_factory.begin() as session:
        purge_expired_devices(session)
        purge_expired_failures(session)
        purge_expired_grants(session)
    purge_files(context.session_factory, context.settings)

//! The memory and CPU time that a subprocess may use. The kernel enforces both.

use std::io;
use std::time::Duration;

use rustix::process::{Resource, Rlimit, getrlimit, setrlimit};
use rustix::time::{ClockId, clock_gettime};

const MEMORY_LIMIT_BYTES: u64 = 1 << 30;

/// The limits count CPU time, so a busy server does not fail a valid file.
pub const BASE_CPU_TIME_LIMIT: Duration = Duration::from_secs(5);
pub const CPU_TIME_LIMIT_PER_OCR_PAGE: Duration = Duration::from_secs(40);

/// A subprocess that stalls without using CPU time is killed after this multiple of its limit.
pub const TIMEOUT_FACTOR: u32 = 10;

/// Makes allocations beyond the limit fail, which aborts the process. macOS does not enforce it.
pub fn limit_memory() -> io::Result<()> {
    // A core dump would hold the user's file.
    set_soft_limit(Resource::Core, 0)?;
    if cfg!(target_os = "linux") {
        set_soft_limit(Resource::Data, MEMORY_LIMIT_BYTES)?;
    }
    Ok(())
}

/// Ends the process with `SIGXCPU` once it has used `limit` more CPU time.
pub fn limit_cpu_time(limit: Duration) -> io::Result<()> {
    let used_seconds = clock_gettime(ClockId::ProcessCPUTime).tv_sec.unsigned_abs();
    set_soft_limit(Resource::Cpu, used_seconds + 1 + limit.as_secs())
}

fn set_soft_limit(resource: Resource, limit: u64) -> io::Result<()> {
    let maximum = getrlimit(resource).maximum;
    let current = Some(limit.min(maximum.unwrap_or(u64::MAX)));
    Ok(setrlimit(resource, Rlimit { current, maximum })?)
}

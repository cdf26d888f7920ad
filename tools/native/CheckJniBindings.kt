package app.saylight.engine

import java.nio.ByteBuffer
import java.nio.ByteOrder
import kotlin.math.PI
import kotlin.math.abs
import kotlin.math.sin

private const val SAMPLE_RATE_HZ = 48_000
private const val BLOCK_FRAME_COUNT = 240
private const val TONE_AMPLITUDE = 0.01f
private const val TONE_FREQUENCY_HZ = 1_000

/** Pushes `samples` with an open gate, and returns as many interleaved stereo frames. */
external fun processBlock(samples: FloatArray): FloatArray

/** Calls every external function of [AudioCore] as the app does, and checks the values that JNI transfers. */
fun main() {
    check(AudioCore.startCapture(SAMPLE_RATE_HZ))
    checkBalance()
    checkProfiles()
    checkStatus()
    checkChunksAndHistory()
    AudioCore.stopCapture()
    check(AudioCore.readHistory(0).isEmpty()) { "stopCapture left audio in the history." }
}

private fun checkBalance() {
    AudioCore.setBoostParameters(gainDb = 6f, balance = -1f, noiseReduction = false, leftProfile = "flat", rightProfile = "flat")
    val (leftPeak, rightPeak) = measurePeaks()
    check(leftPeak > TONE_AMPLITUDE && rightPeak == 0f) { "The peaks are $leftPeak and $rightPeak at balance -1." }
}

private fun checkProfiles() {
    AudioCore.setBoostParameters(gainDb = 6f, balance = 0f, noiseReduction = false, leftProfile = "flat", rightProfile = "treble")
    val (leftPeak, rightPeak) = measurePeaks()
    check(rightPeak / leftPeak in 0.4f..0.55f) { "The peaks are $leftPeak and $rightPeak, expected 7 dB less for treble." }
}

private fun checkStatus() {
    AudioCore.undoHowlReduction()
    check(AudioCore.getHowlReductionDb() == 0)
    check(AudioCore.takeUnderrunCount() == 0)
}

private fun checkChunksAndHistory() {
    val bytes = ByteArray(AudioCore.CHUNK_BYTE_COUNT)
    val chunkSampleCount = bytes.size / Short.SIZE_BYTES
    check(AudioCore.readChunk(bytes) == 0L)
    val startSampleIndex = AudioCore.readChunk(bytes)
    check(startSampleIndex == chunkSampleCount.toLong()) { "The second chunk starts at $startSampleIndex." }

    val samples = ByteBuffer.wrap(bytes).order(ByteOrder.LITTLE_ENDIAN).asShortBuffer()
    val peak = (0 until chunkSampleCount).maxOf { samples[it] } / Short.MAX_VALUE.toFloat()
    check(abs(peak - TONE_AMPLITUDE) < 0.001f) { "Chunk peak is $peak, expected $TONE_AMPLITUDE." }
    check(AudioCore.readHistory(startSampleIndex).contentEquals(bytes)) { "The history differs from the chunk." }
    check(AudioCore.clampToHistory(Int.MAX_VALUE.toLong()) == 2 * startSampleIndex)
}

/** Processes one second of a tone, and returns the left and right peaks of the last block. */
private fun measurePeaks(): List<Float> {
    val tone = FloatArray(BLOCK_FRAME_COUNT) { TONE_AMPLITUDE * sin(2 * PI * TONE_FREQUENCY_HZ * it / SAMPLE_RATE_HZ).toFloat() }
    val frames = List(SAMPLE_RATE_HZ / BLOCK_FRAME_COUNT) { processBlock(tone) }.last()
    return List(2) { channel -> frames.filterIndexed { index, _ -> index % 2 == channel }.maxOf(::abs) }
}
